import { writeTables } from './write-tables';

export default writeTables;

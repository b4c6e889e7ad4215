import { configure } from '@testing-library/react-native';

// Waits end as soon as they can, so this only spares a slow machine.
configure({ asyncUtilTimeout: 20_000 });

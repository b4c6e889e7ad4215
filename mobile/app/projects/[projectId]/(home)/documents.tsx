export { DocumentList as default } from '@/components/documents/DocumentList';

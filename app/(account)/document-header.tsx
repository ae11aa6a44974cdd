export { AuthorForm as default } from '~/components/documents/AuthorForm';

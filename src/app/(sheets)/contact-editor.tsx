export { ContactEditorScreen as default } from '../../features/contacts/ContactEditorScreen';

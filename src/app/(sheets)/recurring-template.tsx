export { TemplateEditorScreen as default } from '../../features/recurring/TemplateEditorScreen';

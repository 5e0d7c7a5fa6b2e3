export { CategoryEditorScreen as default } from '../../features/categories/CategoryEditorScreen';

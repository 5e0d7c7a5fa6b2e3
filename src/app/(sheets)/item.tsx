export { ItemEditorScreen as default } from '../../features/items/ItemEditorScreen';

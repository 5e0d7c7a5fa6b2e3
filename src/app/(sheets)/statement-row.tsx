export { StatementRowScreen as default } from '../../features/imports/StatementRowScreen';

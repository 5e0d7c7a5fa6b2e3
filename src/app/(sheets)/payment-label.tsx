export { PaymentLabelEditorScreen as default } from '../../features/paymentLabels/PaymentLabelEditorScreen';

export { PaymentLabelsScreen as default } from '../features/paymentLabels/PaymentLabelsScreen';

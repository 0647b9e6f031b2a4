export { captureView } from '../../services/viewCapture';

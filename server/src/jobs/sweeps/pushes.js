export { sendPushes as default } from '../../services/delivery/pushes.js';

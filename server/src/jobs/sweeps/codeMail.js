import { sendMail } from '../../services/delivery/mail.js';

export default (system, stopping) => sendMail(system, stopping, 'codeMail');

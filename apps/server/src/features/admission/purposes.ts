export { donationPurpose } from '../donations/giving';
export { admissionPurpose } from './fees';

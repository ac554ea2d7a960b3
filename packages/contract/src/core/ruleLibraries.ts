export { default as Joi } from 'joi';
export { parsePhoneNumberFromString } from 'libphonenumber-js/min';

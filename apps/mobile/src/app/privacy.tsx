export { PrivacyScreen as default } from '../features/information/privacy-screen';

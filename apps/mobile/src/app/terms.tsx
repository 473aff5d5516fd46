export { TermsScreen as default } from '../features/information/terms-screen';

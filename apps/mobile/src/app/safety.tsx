export { SafetyScreen as default } from '../features/information/safety-screen';

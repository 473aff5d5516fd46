export {
  accountLayoutSettings as unstable_settings,
  AccountLayout as default,
} from '../../features/navigation/account-layout';

export { CompletionScreen as default } from '../../../features/completion/completion-screen';

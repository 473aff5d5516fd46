export { CompletedBuildScreen as default } from '../../../features/my-projects/completed-build-screen';

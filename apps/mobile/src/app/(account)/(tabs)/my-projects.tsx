export { MyProjectsScreen as default } from '../../../features/my-projects/my-projects-screen';

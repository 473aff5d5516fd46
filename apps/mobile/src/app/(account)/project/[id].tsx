export { ProjectDetailScreen as default } from '../../../features/project-detail/project-detail-screen';

import type { ProjectSummary } from '@kids-stem/domain';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { PictureFrame } from '../../ui/picture-frame';
import { StoredImage } from '../photos/stored-image';
import { CONCEPTS } from './concepts';

const OVERLAY_CLEARANCE = 24;

interface ProjectCoverProps {
  project: Pick<ProjectSummary, 'conceptId' | 'coverImageKey'>;
  /** The default is the parent's width. */
  width?: number;
  aspectRatio?: number;
  /** Drawn over the cover. */
  children?: ReactNode;
}

export function ProjectCover({
  project,
  width,
  aspectRatio = 4 / 3,
  children,
}: ProjectCoverProps): ReactElement {
  return (
    <PictureFrame
      color={CONCEPTS[project.conceptId].pictureColor}
      width={width}
      aspectRatio={aspectRatio}
    >
      <View style={{ flex: 1, paddingTop: children ? OVERLAY_CLEARANCE : 0 }}>
        <StoredImage imageKey={project.coverImageKey} />
      </View>
      {children}
    </PictureFrame>
  );
}

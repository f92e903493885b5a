import { useState } from 'react';
import type { Combination } from '../../domain/combination';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { requireSignIn } from '../../redux/account/accountThunks';
import { selectPhotos } from '../../redux/slices/communitySlice';
import { ReportSheet } from '../Community/ReportSheet';
import { PhotoSection } from '../Photos/PhotoSection';

/** The gallery, and the report sheet for one of its photos. */
export function DetailPhotos({ combination }: { combination: Combination }) {
  const dispatch = useAppDispatch();
  const photos = useAppSelector(state => selectPhotos(state, combination.id));
  const [reportedId, setReportedId] = useState<string>();
  return (
    <>
      <PhotoSection
        combination={combination}
        photos={photos}
        onReport={photoId =>
          dispatch(requireSignIn('report', () => setReportedId(photoId)))
        }
      />
      {reportedId !== undefined && (
        <ReportSheet
          combinationId={combination.id}
          photoId={reportedId}
          onClose={() => setReportedId(undefined)}
        />
      )}
    </>
  );
}

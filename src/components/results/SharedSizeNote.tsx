import type { ReactNode } from 'react';
import { formatSharedSize } from '../../utils/formatting';
import type { Measurement } from '../../utils/measurement';
import { findSharedSizeMm, isSnugFit } from '../../utils/sizing';
import { Banner } from '../common/Banner';

export function SharedSizeNote({
  left,
  right,
}: {
  left: Measurement;
  right: Measurement;
}): ReactNode {
  const sizeMm = findSharedSizeMm(left, right);
  if (sizeMm === null) return null;
  const snugSide = [left, right].find(({ diameterMm }) => isSnugFit(sizeMm, diameterMm))?.side;
  return (
    <Banner
      tone="strong"
      title={formatSharedSize(sizeMm)}
      detail={snugSide && `It may be snug on the ${snugSide}.`}
    />
  );
}

import type { ReactNode } from 'react';
import { PointList, type Point } from './PointList';

const POINTS: Point[] = [
  {
    icon: 'calculate',
    title: 'For licensed clinicians. Adults only.',
    text: 'Tierline is a decision-support reference that does the arithmetic of published unfractionated heparin nomograms. It is not meant for patients.',
  },
  {
    icon: 'info',
    title: 'Not a medical device',
    text: 'It does not replace clinical judgement, makes no treatment decisions and connects to no pump or other device.',
  },
  {
    icon: 'institution',
    title: 'Confirm every result',
    text: 'Nomograms are specific to the reagent and the site. Check each result against your institution’s protocol.',
  },
];

const UNCHECKED: Point = {
  icon: 'alert',
  title: 'Built-in tables await clinicians’ checks',
  text: 'Each source card shows how far its table has been checked.',
};

export function DisclaimerText({ tablesUnchecked }: { tablesUnchecked: boolean }): ReactNode {
  return <PointList points={tablesUnchecked ? [...POINTS, UNCHECKED] : POINTS} />;
}

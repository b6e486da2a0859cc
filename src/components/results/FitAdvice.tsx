import type { ReactNode } from 'react';
import { Section } from '../common/Section';
import { FIT_ADVICE } from './advice';

export function FitAdvice(): ReactNode {
  return FIT_ADVICE.map((section, index) => (
    <Section key={section.title} tone={index % 2 ? 'page' : 'soft'} {...section} />
  ));
}

import type { ReactNode } from 'react';

import { SectionHeader } from './section-header';
import { Text } from './text';

interface TextSectionProps {
  title: string;
  /** An empty string hides the section. */
  text: string;
}

export function TextSection({ title, text }: TextSectionProps): ReactNode {
  if (text.trim() === '') {
    return null;
  }
  return (
    <>
      <SectionHeader title={title} />
      <Text selectable>{text}</Text>
    </>
  );
}

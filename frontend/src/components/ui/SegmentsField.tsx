import type { ComponentProps, ReactElement } from 'react';

import { Field } from './Field';
import { Segments } from './Segments';

export function SegmentsField<Value extends string | number>({
  hint,
  ...props
}: ComponentProps<typeof Segments<Value>> & { hint?: string }): ReactElement {
  return (
    <Field label={props.label} hint={hint}>
      <Segments {...props} />
    </Field>
  );
}

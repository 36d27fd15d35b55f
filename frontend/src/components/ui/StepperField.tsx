import type { ComponentProps, ReactElement } from 'react';

import { Field, type FieldProps } from './Field';
import { Stepper } from './Stepper';

type StepperFieldProps = ComponentProps<typeof Stepper> & Pick<FieldProps, 'hint' | 'className'>;

export function StepperField({ hint, className = '', ...props }: StepperFieldProps): ReactElement {
  return (
    <Field label={props.label} hint={hint} className={`max-w-[400px] ${className}`}>
      <Stepper {...props} />
    </Field>
  );
}

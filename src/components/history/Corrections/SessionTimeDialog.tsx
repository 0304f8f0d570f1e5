import { zodResolver } from '@hookform/resolvers/zod';
import Clock from 'lucide-react-native/icons/clock';
import type { JSX } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as z from 'zod';
import { createIntegerInputSchema, createIntegerSchema } from '../../../domain/fieldSchemas';
import { clampNumber } from '../../../utils/math';
import { MINUTE_MS } from '../../../utils/time';
import { FormDialog } from '../../ui/FormDialog';
import { FormField } from '../../ui/FormField';

interface SessionTimeDialogProps {
  title: string;
  message: string;
  fieldLabel: string;
  initialMs: number;
  minMinutes: number;
  maxMs: number;
  /** The hint below the field, for the time that has been typed. */
  describeTime(timeMs: number): string;
  onSubmit(timeMs: number): void;
}

/** Asks for a session time in whole minutes. */
export function SessionTimeDialog({
  fieldLabel,
  initialMs,
  minMinutes,
  maxMs,
  describeTime,
  onSubmit,
  ...dialogProps
}: SessionTimeDialogProps): JSX.Element {
  const maxMinutes = Math.max(Math.ceil(maxMs / MINUTE_MS), minMinutes);
  const initialMinutes = clampNumber(Math.round(initialMs / MINUTE_MS), minMinutes, maxMinutes);
  const minutesSchema = createIntegerInputSchema(
    createIntegerSchema('Minutes', minMinutes, maxMinutes),
  );
  const form = useForm({
    resolver: zodResolver(z.object({ minutes: minutesSchema })),
    defaultValues: { minutes: String(initialMinutes) },
  });
  const typedMinutes = minutesSchema.safeParse(
    useWatch({ control: form.control, name: 'minutes' }),
  ).data;

  /** The initial value keeps its seconds, so that saving it changes nothing. */
  function getTimeMs(minutes: number): number {
    return minutes === initialMinutes && minutes > 0
      ? initialMs
      : Math.min(minutes * MINUTE_MS, maxMs);
  }

  return (
    <FormDialog
      {...dialogProps}
      form={form}
      icon={Clock}
      onSubmit={({ minutes }) => onSubmit(getTimeMs(minutes))}
    >
      <FormField
        control={form.control}
        name="minutes"
        label={fieldLabel}
        hint={
          typedMinutes === undefined
            ? `From ${minMinutes} to ${maxMinutes}`
            : describeTime(getTimeMs(typedMinutes))
        }
        keyboardType="number-pad"
        autoFocus
        selectTextOnFocus
      />
    </FormDialog>
  );
}

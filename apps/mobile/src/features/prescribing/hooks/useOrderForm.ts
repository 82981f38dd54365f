import {
  type FieldErrors,
  leadingVersion,
  orderErrors,
  type OrderReadBack,
  type OrderWarning,
  orderWarnings,
  type PlainDate,
  type PrescribingFacts,
  prescribingRoutes,
  type Prescription,
  PRESCRIPTION_CHANGE_NAMES,
  type Profile,
  type ProposedOrder,
  proposeOrder,
  readOrderBack,
  standingWarnings,
} from '@stepwell/domain';
import { useState } from 'react';
import { z } from 'zod';
import { toast } from '../../../components/index.ts';
import { type Bound, type SchemaForm, useSchemaForm, useWrite } from '../../../hooks/index.ts';
import { useMembersMoment } from '../../treatment/hooks/useMembersMoment.ts';
import { OrderFields, type TypedOrder, typedRegimen } from '../service/orderFields.ts';

interface OrderSetting {
  member: Profile;
  facts: PrescribingFacts;
  /** What differs at first from the version in force. */
  preset: Partial<TypedOrder>;
  /** The read-back must be ticked as well as the warnings. */
  tickReadBack?: boolean;
  onSaved: () => void;
}

export interface OrderForm extends SchemaForm<TypedOrder> {
  member: Profile;
  today: PlainDate;
  /** These two wait until every field can be read. */
  proposed?: ProposedOrder;
  readBack?: OrderReadBack;
  warnings: OrderWarning[];
  /** A tick holds for these exact words, so it lapses when the order changes. */
  tick: (words: string) => Bound<boolean>;
  readBackTick?: Bound<boolean>;
  /** What the server would refuse, known before saving. */
  refusals: FieldErrors;
  /** A version that was written while this form was open. */
  overtakenBy?: Prescription;
  continueFromLatest: () => void;
}

export function useOrderForm({
  member,
  facts,
  preset,
  tickReadBack,
  onSaved,
}: OrderSetting): OrderForm {
  const moment = useMembersMoment(member);
  const prescribe = useWrite(prescribingRoutes.prescribe);
  const current = leadingVersion(facts.versions, moment.now);
  const [basedOn, setBasedOn] = useState(facts.versions.length);
  const [ticked, setTicked] = useState(() => standingWarnings(current).map(({ text }) => text));
  const [hasTried, setHasTried] = useState(false);

  // A pause or an end is of the amount in force, whatever was typed before it was chosen.
  const schema = z
    .custom<TypedOrder>()
    .transform(typed =>
      typed.status === 'active' ? typed : { ...typed, ...typedRegimen(current) },
    )
    .pipe(OrderFields);
  const blank = {
    status: 'active',
    reviewOn: '',
    reason: '',
    note: '',
    overrideReason: '',
  } as const;
  const form = useSchemaForm(
    schema,
    { ...blank, ...typedRegimen(current), startDate: moment.today, ...preset },
    save,
  );

  const fields = schema.safeParse(form.values).data;
  const proposed =
    fields &&
    proposeOrder(
      { ...fields, basedOn, tickedWarnings: null },
      { ...facts, versions: facts.versions.slice(0, basedOn) },
      moment,
    );
  const readBack = proposed && readOrderBack(proposed, member.displayName, moment.today);
  const warnings = proposed ? orderWarnings(proposed) : [];
  const refusals = (proposed && orderErrors(proposed)) ?? {};
  const tick = (words: string): Bound<boolean> => ({
    value: ticked.includes(words),
    onChange: on => setTicked(on ? [...ticked, words] : ticked.filter(other => other !== words)),
  });
  const readBackTick =
    tickReadBack && readBack ? tick(readBack.headline + readBack.sentence) : undefined;
  const isOvertaken =
    facts.versions.length > basedOn && !prescribe.isPending && !prescribe.isSuccess;

  function obstacle(): string | undefined {
    if (!proposed) return 'Check the fields that are marked.';
    if (warnings.some(({ text }) => !ticked.includes(text))) return 'Tick each warning first.';
    return readBackTick?.value === false
      ? 'Check the read-back and tick it first.'
      : Object.values(refusals)[0];
  }

  async function save(valid: z.output<typeof OrderFields>): Promise<void> {
    if (!proposed || obstacle()) return;
    const saved = await prescribe.mutateAsync({
      params: { id: member.userId },
      body: {
        ...valid,
        basedOn,
        reason: valid.reason ?? PRESCRIPTION_CHANGE_NAMES[proposed.change],
        overrideReason: warnings.some(({ needsOverride }) => needsOverride)
          ? valid.overrideReason
          : null,
        tickedWarnings: warnings.map(({ kind }) => kind),
      },
    });
    toast(`Prescription saved as version ${saved.version}.`);
    onSaved();
  }

  return {
    ...form,
    ...{ member, proposed, readBack, warnings, tick, readBackTick, refusals },
    today: moment.today,
    error:
      hasTried && !isOvertaken
        ? (obstacle() ?? form.error ?? form.field('overrideReason').error)
        : undefined,
    overtakenBy: isOvertaken ? facts.versions.at(-1) : undefined,
    continueFromLatest() {
      setBasedOn(facts.versions.length);
      setHasTried(false);
      readBackTick?.onChange(false);
    },
    submit() {
      setHasTried(true);
      form.submit();
    },
  };
}

import { MOST_PLANNED_STEPS } from '@stepwell/domain';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import {
  Button,
  Card,
  IconButton,
  LinkButton,
  NumberField,
  Row,
  Section,
  Text,
} from '../../../components/index.ts';
import type { OrderForm } from '../hooks/useOrderForm.ts';

function StepRow({ form, index }: { form: OrderForm; index: number }): ReactNode {
  const steps = form.field('plannedSteps');
  const name = `Step ${index + 1}`;
  return (
    <Row align="flex-start">
      <NumberField
        label={`${name} amount`}
        hideLabel
        unit="mg"
        grow
        style={null}
        {...form.field(`plannedSteps.${index}.doseMg`)}
      />
      <NumberField
        label={`${name} time`}
        hideLabel
        unit="days"
        inputMode="numeric"
        grow
        style={null}
        {...form.field(`plannedSteps.${index}.days`)}
      />
      <IconButton
        icon={X}
        label={`Remove ${name.toLowerCase()}`}
        onPress={() => steps.onChange(steps.value.filter((_, other) => other !== index))}
      />
    </Row>
  );
}

export function PlannedStepsField({ form }: { form: OrderForm }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { value: steps, onChange } = form.field('plannedSteps');
  return (
    <Section
      title="Planned steps"
      action={
        !isOpen && (
          <LinkButton text="Edit" label="Edit planned steps" onPress={() => setIsOpen(true)} />
        )
      }
    >
      {isOpen ? (
        steps.map((_, index) => <StepRow key={index} form={form} index={index} />)
      ) : (
        <Card>
          <Text weight="medium">
            {steps.length > 0
              ? `${steps.map(({ doseMg }) => doseMg).join(' → ')} mg`
              : 'None planned'}
          </Text>
        </Card>
      )}
      {isOpen && steps.length < MOST_PLANNED_STEPS && (
        <Button
          text="Add a step"
          icon={Plus}
          look="tinted"
          small
          onPress={() => onChange([...steps, { doseMg: '', days: steps[0]?.days ?? '' }])}
        />
      )}
      <Text variant="secondary" color="muted">
        Each step ends in your review; nothing increases by itself. Only doctors see the plan.
      </Text>
    </Section>
  );
}

import {
  countOf,
  type PlanContent,
  type PlanKind,
  planTargetText,
  type PlanTemplate,
  PlanTemplateName,
} from '@stepwell/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import {
  Button,
  Card,
  Column,
  confirm,
  IconButton,
  Loaded,
  Row,
  Sheet,
  Text,
  TextField,
  toast,
} from '../../../../components/index.ts';
import { useSchemaForm } from '../../../../hooks/index.ts';
import { messageOf } from '../../../../services/http.ts';
import { usePlanTemplates } from '../../hooks/usePlanTemplates.ts';

interface NameFormProps {
  label: string;
  hint?: string;
  action: string;
  initial?: string;
  onName: (name: string) => Promise<unknown>;
}

function NameForm({ action, initial = '', onName, ...field }: NameFormProps): ReactNode {
  const form = useSchemaForm(PlanTemplateName, { name: initial }, async ({ name }) => {
    await onName(name);
    form.reset({ name: '' });
  });
  const name = form.field('name');
  return (
    <Column gap="sm">
      <TextField
        {...field}
        {...name}
        error={name.error ?? form.error}
        onSubmitEditing={form.submit}
      />
      <Button text={action} look="tinted" small busy={form.isSubmitting} onPress={form.submit} />
    </Column>
  );
}

function TemplateCard({
  template: { id, name, content },
  onUse,
}: {
  template: PlanTemplate;
  onUse: () => void;
}): ReactNode {
  const templates = usePlanTemplates();
  const [renaming, setRenaming] = useState(false);
  const remove = async (): Promise<void> => {
    if (
      await confirm({ title: 'Delete this template?', text: name, action: 'Delete', danger: true })
    )
      await templates
        .remove(id)
        .catch((error: unknown) => toast(messageOf(error), { tone: 'danger' }));
  };
  const summary =
    content.kind === 'care'
      ? `${planTargetText('kcalTarget', content.kcalTarget)} · ${content.proteinTarget} g protein · ${countOf(content.stepTarget, 'step')}`
      : countOf(content.meals.length, 'suggestion');

  return (
    <Card>
      <Column gap="xxs">
        <Text weight="semibold">{name}</Text>
        <Text variant="secondary" color="muted">
          {summary}
        </Text>
      </Column>
      {renaming ? (
        <NameForm
          label="New name"
          action="Rename"
          initial={name}
          onName={newName => templates.rename(id, newName).then(() => setRenaming(false))}
        />
      ) : (
        <Row>
          <Button text="Use" label={`Use ${name}`} look="tinted" small grow onPress={onUse} />
          <IconButton icon={Pencil} label={`Rename ${name}`} onPress={() => setRenaming(true)} />
          <IconButton icon={Trash} label={`Delete ${name}`} onPress={() => void remove()} />
        </Row>
      )}
    </Card>
  );
}

interface TemplatesSheetProps {
  kind: PlanKind;
  /** What the editor holds, if it is complete. */
  written?: PlanContent;
  onUse: (content: PlanContent) => void;
  onClose: () => void;
}

export function TemplatesSheet({ kind, written, onUse, onClose }: TemplatesSheetProps): ReactNode {
  const templates = usePlanTemplates();
  return (
    <Sheet title="Templates" caption="Starting points that only you see" onClose={onClose}>
      <Loaded query={templates.list} skeleton={[120]}>
        {({ items }) => {
          const own = items.filter(({ content }) => content.kind === kind);
          if (own.length === 0) return <Text color="muted">No templates yet.</Text>;
          return own.map(template => (
            <TemplateCard
              key={template.id}
              template={template}
              onUse={() => onUse(template.content)}
            />
          ));
        }}
      </Loaded>
      {written ? (
        <NameForm
          label="Template name"
          hint="It keeps the plan as it stands, so leave out anything personal."
          action="Save this plan as a template"
          onName={name => templates.save(name, written)}
        />
      ) : (
        <Text variant="secondary" color="muted">
          Once the plan is filled in, you can save it here as a template.
        </Text>
      )}
    </Sheet>
  );
}

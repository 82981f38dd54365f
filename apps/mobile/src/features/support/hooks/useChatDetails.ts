import { supportRoutes, type Thread } from '@stepwell/domain';
import {
  type Read,
  type SchemaForm,
  useRead,
  useSchemaForm,
  useWrite,
} from '../../../hooks/index.ts';

export function useChatDetails({ id }: Thread): Read<typeof supportRoutes.details> {
  return useRead(supportRoutes.details, { params: { id } });
}

export function useNoteForm(
  action: 'addNote' | 'passToDoctor',
  { id }: Thread,
  onSaved: () => void,
): SchemaForm<{ text: string }> {
  const route = supportRoutes[action];
  const { mutateAsync } = useWrite(route);
  return useSchemaForm(route.body, { text: '' }, body =>
    mutateAsync({ params: { id }, body }).then(onSaved),
  );
}

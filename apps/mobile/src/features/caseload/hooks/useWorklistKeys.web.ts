import { useEffect } from 'react';

function nextFocus(key: string, from: HTMLElement, list: Element, record: Element): unknown {
  const stops = [...list.querySelectorAll('input, [aria-current]')];
  if (from === document.body)
    return key === 'ArrowDown' && list.checkVisibility() && list.querySelector('[aria-current]');
  const index = stops.indexOf(from);
  if (index === -1)
    return key === 'Escape' && record.contains(from) && list.querySelector('[aria-current=true]');
  if (key === 'ArrowDown') return stops[index + 1];
  if (key === 'ArrowUp') return stops[index - 1];
  return key === 'ArrowRight' && index > 0 && record.querySelector('[aria-selected=true]');
}

/** Up and Down move through the search field and the members, Right enters the record, Escape returns. */
export function useWorklistKeys(worklistId: string, recordId: string): void {
  useEffect(() => {
    const onKeyDown = (event: KeyboardEvent): void => {
      const [list, record] = [worklistId, recordId].map(id => document.getElementById(id));
      if (!list || !record || event.altKey || event.metaKey) return;
      const next = nextFocus(event.key, event.target as HTMLElement, list, record);
      if (!(next instanceof HTMLElement)) return;
      event.preventDefault();
      next.focus();
    };
    // On the way down, because a text field keeps its keys from bubbling.
    document.addEventListener('keydown', onKeyDown, true);
    return () => document.removeEventListener('keydown', onKeyDown, true);
  }, [worklistId, recordId]);
}

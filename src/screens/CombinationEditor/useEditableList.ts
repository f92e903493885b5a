import { useEffect, useRef, useState } from 'react';
import { useUndoToast } from '../../components/overlays/useUndoToast';

function insertAt<Item>(items: Item[], index: number, item: Item): Item[] {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

/** Operations on a list of rows, of which one at a time is expanded. */
export function useEditableList<Item extends { id: string }>(
  items: Item[],
  onChange: (items: Item[]) => void,
) {
  const showUndoToast = useUndoToast();
  const [expandedId, setExpandedId] = useState<string>();
  // Undo can follow further edits.
  const latestItems = useRef(items);
  useEffect(() => {
    latestItems.current = items;
  });

  const listOthers = (item: Item) => items.filter(({ id }) => id !== item.id);

  return {
    expandedId,
    toggleItem(item: Item) {
      setExpandedId(item.id === expandedId ? undefined : item.id);
    },
    addItem(item: Item) {
      onChange([...items, item]);
      setExpandedId(item.id);
    },
    replaceItem(item: Item) {
      onChange(items.map(other => (other.id === item.id ? item : other)));
    },
    moveItem(item: Item, index: number) {
      onChange(insertAt(listOthers(item), index, item));
    },
    removeItem(item: Item, message: string) {
      const index = items.findIndex(({ id }) => id === item.id);
      onChange(listOthers(item));
      showUndoToast(message, () =>
        onChange(insertAt(latestItems.current, index, item)),
      );
    },
  };
}

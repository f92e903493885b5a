import { FlashList } from '@shopify/flash-list';
import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

function renderList(items: string[]) {
  return (
    <FlashList data={items} renderItem={({ item }) => <Text>{item}</Text>} />
  );
}

test('a late layout event of a row that a search removed is ignored', () => {
  render(renderList(['HP5 Plus', 'FP4 Plus']));
  const removedRow = screen.root.find(
    node => node.props.index === 1 && 'onSizeChanged' in node.props,
  );
  const { onSizeChanged } = removedRow.props;

  screen.rerender(renderList(['HP5 Plus']));

  expect(() => onSizeChanged(1, { width: 350, height: 90 })).not.toThrow();
});

import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { List } from '../../client/components/kit/List';

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measuring = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measuring(900),
    measureFirstChildLayout: measuring(0),
    measureItemLayout: measuring(100),
  };
});

jest.useFakeTimers();

test('a row that reports its size after the list has shrunk is ignored', () => {
  const list = (names) => <List items={names} keyOf={String} renderItem={(name) => <Text>{name}</Text>} />;
  render(list(['Comète', 'Nougat', 'Pixel']));
  let row = screen.getByText('Pixel');
  while (!row.props.onLayout) row = row.parent;
  const { onLayout } = row.props;

  screen.rerender(list(['Comète']));
  expect(() => onLayout({ nativeEvent: { layout: { width: 400, height: 80 } } })).not.toThrow();
  expect(screen.getByText('Comète')).toBeOnTheScreen();
});

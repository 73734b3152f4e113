import { render, screen } from '@testing-library/react-native';
import { Modal, Text } from 'react-native';
import { StackableModal } from './stackable-modal';

test('a nested modal renders inside the outer native modal', async () => {
  render(
    <StackableModal>
      <StackableModal>
        <Text>Nested content</Text>
      </StackableModal>
    </StackableModal>,
  );
  await screen.findByText('Nested content');
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

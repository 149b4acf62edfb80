import '../../i18n';

import { fireEvent, render, screen } from '@testing-library/react-native';

import { ErrorBoundary } from '../ErrorBoundary';
import { Text } from '../Text';

function renderFailingContent() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Content = jest.fn<React.ReactNode, []>(() => {
    throw new Error('render failed');
  });
  render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  return Content;
}

test('shows a message instead of content that fails to render', () => {
  renderFailingContent();

  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
});

test('renders the content again after a restart', () => {
  renderFailingContent().mockReturnValue(<Text>Gallery</Text>);

  fireEvent.press(screen.getByRole('button', { name: 'Restart Duvak' }));

  expect(screen.getByText('Gallery')).toBeOnTheScreen();
});

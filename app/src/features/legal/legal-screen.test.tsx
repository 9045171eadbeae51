import { NavigationContainer } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { LEGAL_PAGES, type ScreenProps } from '@/navigation/routes';
import { UiProvider } from '@/ui/ui-provider';
import { LegalScreen } from './legal-screen';

async function open(page: string) {
  const props = { route: { params: { page } } } as ScreenProps<'Legal'>;
  render(
    <UiProvider appearance="light">
      <NavigationContainer>
        <LegalScreen {...props} />
      </NavigationContainer>
    </UiProvider>,
  );
  await screen.findAllByRole('heading');
}

test.each(LEGAL_PAGES)('%s reads without an account, with every figure filled in', async (page) => {
  await open(page);
  expect(screen.getAllByRole('heading').length).toBeGreaterThan(4);
  expect(screen.queryByText(/\{\{/)).toBeNull();
});

test('the scores page gives the weights and the bands', async () => {
  await open('scores');
  for (const figure of ['+16.7', '−8.35', '+5.01', '0–33', '34–66', '67–100']) {
    expect(screen.getByText(figure)).toBeOnTheScreen();
  }
});

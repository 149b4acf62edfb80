import type { Address } from '@duvak/api-types';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddressCard } from '../../components/addresses/AddressCard';
import { Button } from '../../components/Button';
import { ConfirmRequestSheet } from '../../components/ConfirmRequestSheet';
import { EmptyState } from '../../components/EmptyState';
import { Footer } from '../../components/Footer';
import { StackHeader } from '../../components/Header';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useAddresses, useDeleteAddress } from '../../hooks/use-addresses';
import type { ScreenProps } from '../../navigation/stack';

export function AddressesScreen({ navigation }: ScreenProps<'Addresses'>) {
  const { t } = useTranslation();
  const addressesQuery = useAddresses();
  const deleteAddress = useDeleteAddress();
  // The address outlives `isOpen`, so that the sheet keeps its text while it closes.
  const [deletion, setDeletion] = useState<{ address: Address; isOpen: boolean }>();

  return (
    <Screen header={<StackHeader title={t('addresses.title')} />}>
      <QueryView query={addressesQuery}>
        {(addresses) => (
          <>
            <ScrollContent hasFooter refreshQueries={[addressesQuery]}>
              {addresses.length === 0 && (
                <EmptyState
                  icon={MapPin}
                  message={t('addresses.empty.message')}
                  title={t('addresses.empty.title')}
                />
              )}
              {addresses.map((address) => (
                <AddressCard
                  address={address}
                  key={address.id}
                  onDelete={() => setDeletion({ address, isOpen: true })}
                  onEdit={() => navigation.navigate('AddressForm', { address })}
                />
              ))}
            </ScrollContent>
            <Footer>
              <Button
                icon={Plus}
                label={t('addresses.add')}
                onPress={() => navigation.navigate('AddressForm', {})}
              />
            </Footer>
          </>
        )}
      </QueryView>
      {deletion && (
        <ConfirmRequestSheet
          confirmLabel={t('common.actions.delete')}
          isDestructive
          isOpen={deletion.isOpen}
          message={`${deletion.address.line}\n${t('addresses.ordersUnchanged')}`}
          onClose={() => setDeletion({ ...deletion, isOpen: false })}
          sendRequest={() => deleteAddress.mutateAsync(deletion.address.id)}
          successMessage={t('addresses.delete.done')}
          title={t('addresses.delete.title')}
        />
      )}
    </Screen>
  );
}

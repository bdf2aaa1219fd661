import { useState } from 'react';
import { useForm } from 'react-hook-form';
import {
  Button,
  DiscardGuard,
  ErrorNotice,
  FieldFrame,
  FooterNote,
  Notice,
  PlaceholderScreen,
  Screen,
  Section,
} from '../../../components/ui';
import VehicleSwitcher from '../../../components/vehicle/VehicleSwitcher';
import { useDevicePosition } from '../../../hooks/useDevicePosition';
import { useUploads } from '../../../hooks/useUploads';
import { useVehicles } from '../../../hooks/vehicleHooks';
import { useTranslation } from '../../../i18n';
import { findSelectedVehicle } from '../../../utils/vehicleSelection';
import CategoryField from './CategoryField';
import DateWindowFields, { buildDefaultWindow } from './DateWindowFields';
import DescriptionFields from './DescriptionFields';
import ServiceLocationFields from './ServiceLocationFields';
import { useServiceRequest } from './useServiceRequest';

// The other categories say enough for a workshop to name a price.
const DESCRIPTION_RULES = {
  validate: (text, { category }) => category !== 'other' || text.trim() !== '' || 'required',
};

/** The service request form. `vehicleId` and `postcode` carry over what was chosen on Home. */
export default function BookServiceScreen({ route }) {
  const { vehicleId, postcode = '' } = route.params ?? {};
  const { t } = useTranslation();
  const vehiclesQuery = useVehicles();
  const [selectedVehicleId, setSelectedVehicleId] = useState(vehicleId);
  const vehicle = findSelectedVehicle(vehiclesQuery.data, selectedVehicleId);
  const device = useDevicePosition();
  const uploader = useUploads();
  const form = useForm({
    defaultValues: {
      category: '',
      description: '',
      ...buildDefaultWindow(),
      locationSource: 'position',
      postcode,
    },
  });
  const request = useServiceRequest({ form, vehicle, device, uploader });

  if (!vehiclesQuery.data) {
    return <PlaceholderScreen title={t('home.bookService')} query={vehiclesQuery} />;
  }

  // The invalid field can be scrolled out of view.
  const isInvalid = Object.keys(form.formState.errors).length > 0;
  const footer = (
    <>
      <ErrorNotice error={request.error} />
      {isInvalid && !request.error && (
        <Notice tone="error" message={t('errors.validation_failed')} />
      )}
      {!isInvalid && !request.error && <FooterNote>{t('service.sendNote')}</FooterNote>}
      <Button
        label={t('service.send')}
        isBusy={request.isPending}
        onPress={form.handleSubmit((values) => request.mutate(values))}
      />
    </>
  );

  return (
    <Screen title={t('home.bookService')} footer={footer}>
      <FieldFrame label={t('service.vehicle')}>
        <VehicleSwitcher
          vehicles={vehiclesQuery.data}
          vehicle={vehicle}
          onSelect={setSelectedVehicleId}
        />
      </FieldFrame>
      <CategoryField control={form.control} />
      <DescriptionFields
        control={form.control}
        uploader={uploader}
        jobType="service"
        rules={DESCRIPTION_RULES}
      />
      <Section title={t('service.windowTitle')}>
        <DateWindowFields form={form} />
      </Section>
      <Section title={t('service.locationTitle')}>
        <ServiceLocationFields control={form.control} device={device} />
      </Section>
      <Notice
        icon="time"
        title={t('service.durationTitle')}
        message={t('service.durationMessage')}
      />
      <DiscardGuard
        isDirty={form.formState.isDirty || uploader.uploads.length > 0}
        mutation={request}
      />
    </Screen>
  );
}

import { inputLimits, productKindValues } from '@duvak/api-types';
import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormBody } from '../../../components/form/FormBody';
import { FormTextField } from '../../../components/form/FormTextField';
import { StackHeader } from '../../../components/Header';
import { ProductImageField } from '../../../components/products/ProductImageField';
import { ProductOptionFields } from '../../../components/products/ProductOptionFields';
import { RowGroup } from '../../../components/RowGroup';
import { Screen } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SwitchRow } from '../../../components/SwitchRow';
import { useFormSubmit } from '../../../hooks/use-form-submit';
import { useImageUpload } from '../../../hooks/use-image-upload';
import { useSaveProduct } from '../../../hooks/use-products';
import { useLanguage } from '../../../i18n/language-preference';
import type { ScreenProps } from '../../../navigation/stack';
import { showToast } from '../../../stores/toast-store';
import { createProductSchema, createProductValues } from '../../../utils/product-form';

const limits = inputLimits.ProductInput;

export function ProductEditorScreen({ route }: ScreenProps<'ProductEditor'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { product } = route.params;
  const saveProduct = useSaveProduct(product?.id);
  const form = useForm({
    resolver: zodResolver(createProductSchema(language)),
    defaultValues: createProductValues(product, language),
  });
  const { control, formState } = form;
  const kindField = useController({ control, name: 'kind' }).field;
  const imageField = useController({ control, name: 'image' }).field;
  const activeField = useController({ control, name: 'active' }).field;
  const upload = useImageUpload('/product-images', imageField.onChange);

  const submitForm = useFormSubmit(form, async (input) => {
    await saveProduct.mutateAsync(input);
    return t('products.saved');
  });

  /** Saving during an unfinished upload would drop the picked image. */
  function submitAfterUpload() {
    if (upload.status === 'idle') submitForm();
    else showToast(t(`products.image.unfinished.${upload.status}`), 'warning');
  }

  return (
    <Screen header={<StackHeader title={t(product ? 'products.edit' : 'products.add')} />}>
      <FormBody
        hasUnsavedInput={formState.isDirty || upload.status !== 'idle'}
        isSubmitting={formState.isSubmitting}
        onSubmit={submitAfterUpload}
        submitLabel={t('common.actions.save')}
      >
        <ProductImageField
          image={imageField.value}
          kind={kindField.value}
          onRemove={() => imageField.onChange(null)}
          upload={upload}
        />
        <SegmentedControl
          getLabel={(kind) => t(`products.kinds.${kind}`)}
          label={t('products.kind')}
          onSelect={kindField.onChange}
          selectedValue={kindField.value}
          values={productKindValues}
        />
        <FormTextField
          characterLimit={limits.name.maxLength}
          control={control}
          label={t('products.name')}
          name="name"
        />
        <FormTextField
          characterLimit={limits.description.maxLength}
          control={control}
          label={t('products.description')}
          multiline
          name="description"
          style={styles.description}
        />
        <ProductOptionFields control={control} />
        <RowGroup>
          <SwitchRow
            isOn={activeField.value}
            onChange={activeField.onChange}
            subtitle={t('products.activeHint')}
            title={t('products.active')}
          />
        </RowGroup>
      </FormBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  description: { minHeight: 96 },
});

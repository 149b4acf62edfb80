import { inputLimits } from '@duvak/api-types';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { createTextSchema } from '../../utils/field-schemas';

const sceneNameSchema = z.object({
  newName: createTextSchema(inputLimits.RenameSceneInput.newName),
});

export function useSceneNameForm() {
  return useForm({
    resolver: zodResolver(sceneNameSchema),
    defaultValues: { newName: '' },
  });
}

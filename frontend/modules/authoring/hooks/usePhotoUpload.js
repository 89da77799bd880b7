import { useAction } from '../../../hooks/useAction';
import { pickPhotos, prepareFile } from '../../../services/filePicking';
import { sendFile } from '../../../services/files';

export function usePhotoUpload(onUploaded) {
  return useAction(async () => {
    const [photo] = await pickPhotos(1);
    if (photo) onUploaded((await sendFile(await prepareFile(photo))).key);
  });
}

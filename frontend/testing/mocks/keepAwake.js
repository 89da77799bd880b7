import { phone } from '../phone';

export const activateKeepAwakeAsync = async (tag) => phone.keptAwake.add(tag);
export const deactivateKeepAwake = async (tag) => phone.keptAwake.delete(tag);

import { create as createAxios } from "axios";

import { devServices } from "../services";

/** Calls the dev server's control routes. */
export const controlClient = createAxios({ baseURL: `${devServices.apiUrl}/dev` });

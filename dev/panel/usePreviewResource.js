import { useQuery } from '@tanstack/react-query';
import axios from 'axios';

export const usePreviewResource = (url, options) =>
  useQuery({ queryKey: [url], queryFn: async () => (await axios.get(url)).data, ...options });

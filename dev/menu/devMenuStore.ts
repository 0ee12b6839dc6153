import { create } from 'zustand';

export const useDevMenu = create(() => ({ isOpen: false }));

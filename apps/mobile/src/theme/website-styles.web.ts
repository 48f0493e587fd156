import './website.css';
import { colors } from './tokens';

for (const [role, color] of Object.entries(colors)) document.documentElement.style.setProperty(`--${role}`, color);

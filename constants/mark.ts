/** The mark without its forest square. */
export const MARK_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 108 108">
<g transform="rotate(-10 54 54) translate(0 -14)">
<path d="M16 45Q54 42 92 45Q97 54 92 63Q54 66 16 63Q11 54 16 45Z" fill="#b98f3e" stroke="#065f46" stroke-width="1.5" transform="translate(0 18)"/>
<path d="M16 45Q54 42 92 45Q97 54 92 63Q54 66 16 63Q11 54 16 45Z" fill="#cfa956" stroke="#065f46" stroke-width="1.5" transform="translate(0 12)"/>
<path d="M16 45Q54 42 92 45Q97 54 92 63Q54 66 16 63Q11 54 16 45Z" fill="#e3c476" stroke="#065f46" stroke-width="1.5" transform="translate(0 6)"/>
<path d="M16 45Q54 42 92 45Q97 54 92 63Q54 66 16 63Q11 54 16 45Z" fill="#f6e3a8" stroke="#065f46" stroke-width="1.5" transform="translate(0 0)"/>
<path d="M21 50H28M21 54H27M21 58H28M45 50H60M64 50H87M45 54H71M75 54H87M45 58H55M59 58H77" stroke="#8a6420" stroke-width="1.5" stroke-linecap="round"/>
<circle cx="36" cy="54" r="4.5" fill="#065f46"/>
<path d="M36 55V82Q36 96 48 96H55" fill="none" stroke="#ea580c" stroke-width="3" stroke-linecap="round"/>
<circle cx="58" cy="96" r="4" fill="#f6e3a8"/>
</g>
</svg>
`;

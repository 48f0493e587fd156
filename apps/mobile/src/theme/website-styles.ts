/** Only the website has a style sheet of its own. */
export {};

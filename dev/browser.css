/* A phone draws no focus outline inside a text field. */
input:focus {
	outline: none;
}

/* Frames the app at phone size. Dialogs render into body, so body is the frame. */
@media (min-width: 900px) {
	html {
		display: flex;
		align-items: center;
		justify-content: center;
		background: #d9dce3;
	}

	html body {
		position: relative;
		width: 390px;
		height: min(844px, 100vh - 32px);
		border-radius: 32px;
		box-shadow: 0 12px 48px rgb(0 0 0 / 25%);
	}

	#root,
	body > .absolute {
		overflow: hidden;
		border-radius: 32px;
	}
}

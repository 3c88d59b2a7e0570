"""The AI interviewer: its prompts, rubrics, and the checks on its replies."""

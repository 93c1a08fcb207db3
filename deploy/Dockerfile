# The build context is server/.
FROM python:3.11-slim AS build
RUN pip install --no-cache-dir "poetry>=2,<3"
WORKDIR /app
COPY pyproject.toml poetry.lock poetry.toml ./
RUN poetry install --only main,server --no-root --compile

FROM python:3.11-slim
# A new volume takes the owner of the directory on which it is mounted.
RUN useradd --uid 10001 tepore && install -d -m 700 -o tepore /var/lib/tepore
WORKDIR /app
COPY --from=build /app/.venv .venv
COPY gunicorn.conf.py ./
COPY migrations migrations
COPY tepore tepore
ENV PATH=/app/.venv/bin:$PATH PYTHONUNBUFFERED=1
USER tepore
CMD ["gunicorn", "--config", "gunicorn.conf.py"]

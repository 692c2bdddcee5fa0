package main

import (
	"os"
	"time"

	"foldwell/server/dev/fakemodel"
	"foldwell/server/internal/config"
	"foldwell/server/internal/llm"
)

type fakeModelSettings struct {
	TokenInterval time.Duration `env:"FAKE_MODEL_TOKEN_INTERVAL" envDefault:"50ms"`
}

func newFakeModel() (*fakemodel.Model, error) {
	settings, err := config.Load[fakeModelSettings](nil)
	return fakemodel.New(settings.TokenInterval), err
}

func selectModel(fakeModel *fakemodel.Model) (llm.Model, error) {
	if os.Getenv("MODEL_BASE_URL") == "" {
		return fakeModel, nil
	}
	settings, err := config.Load[config.Model](nil)
	return llm.NewClient(settings.BaseURL, settings.Name, settings.APIKey), err
}

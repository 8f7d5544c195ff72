// Stands in for the model's page, an asset that a Release build keeps in its bundle.
module.exports = "file:///HomeCamera.app/assets/model/dist/model.html";
